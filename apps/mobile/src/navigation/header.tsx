import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from '../components/action.tsx';
import { Grow, Row } from '../components/layout.tsx';
import { Words } from '../components/words.tsx';
import { PANES_WIDTH, SPACE, usePalette } from '../theme/theme.ts';

export function Header({ navigation, options, back }: NativeStackHeaderProps) {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = usePalette().ground;
  return (
    <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor }}>
      <Row gap="xs" style={[styles.bar, !back && styles.root]}>
        {back && <IconAction label="Back" icon="arrow-left" onPress={navigation.goBack} />}
        <Grow>
          <Words size={back ? 'heading' : 'title'} role="heading" aria-level={1} numberOfLines={2}>
            {typeof options.headerTitle === 'string' ? options.headerTitle : options.title}
          </Words>
        </Grow>
        {options.headerRight?.({ canGoBack: Boolean(back) })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    width: '100%',
    maxWidth: PANES_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.xs,
  },
  root: { paddingLeft: SPACE.lg },
});
