import { useWindowDimensions } from 'react-native';
import { MARGIN, PAGE_WIDTH } from '../../contexts/theme/metrics';

/** The width between the margins, known before layout so that drawings need no second pass. */
export const usePageWidth = () => Math.min(PAGE_WIDTH, useWindowDimensions().width) - 2 * MARGIN;
