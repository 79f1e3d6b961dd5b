import type { Answer } from '@turboprop/calculators';
import type { Result } from '@turboprop/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FailureBanner } from '../../../components/banner.tsx';
import { Stack } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { SPACE, usePalette } from '../../../theme/theme.ts';
import { TableStep } from './table-step.tsx';

/** Each table read and each correction, in the order that they were done. */
export function Working({ explain }: { explain: () => Result<Answer> }) {
  const { raised } = usePalette();
  const [explained] = useState(explain);
  if (!explained.success) return <FailureBanner error={explained.error} />;
  return explained.data.working?.map((step, index) => (
    <Stack key={index} gap="sm" style={[styles.step, { borderTopColor: raised }]}>
      <Words size="heading" role="heading" aria-level={3}>
        {`${index + 1}. ${'table' in step ? step.table.title : step.title}`}
      </Words>
      {'table' in step ? <TableStep working={step.table} /> : <Words>{step.text}</Words>}
    </Stack>
  ));
}

const styles = StyleSheet.create({ step: { borderTopWidth: 1, paddingTop: SPACE.md } });
