import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, color, size = 22 }: IconProps) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
