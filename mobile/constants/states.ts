import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { TextKey } from '@watchround/core/translate';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** Red is for errors and alarms alone; the greys rank the rest by how much they ask for. */
export type Tone = 'solid' | 'outline' | 'quiet' | 'danger';

export interface StateLook {
  text: TextKey;
  icon: IconName;
  tone: Tone;
}
