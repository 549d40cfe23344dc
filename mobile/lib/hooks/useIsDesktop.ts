import { useWindowDimensions } from 'react-native';
import { widths } from '@/constants/theme';

export const useIsDesktop = (): boolean => useWindowDimensions().width >= widths.desk;
