import {trigger} from 'react-native-haptic-feedback';
import type {HapticKind} from '../../contexts/ServicesContext';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  selection: 'selection',
} as const;

export function triggerHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
