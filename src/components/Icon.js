import { memo } from 'react';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { useColors } from '../contexts/theme/ThemeContext';

export const Icon = memo(function Glyph({ name, tone = 'ink', size = 22 }) {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[tone]} aria-hidden />;
});
