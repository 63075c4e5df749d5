import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, TONE_COLORS } from '@/theme';

import { type GuidanceNote, GuidanceNoteRow } from './GuidanceNoteRow';

interface GuidanceNotesProps {
  /** Most important first. */
  notes: GuidanceNote[];
}

/** One card with a row for each note. It has the caution colour when any note is a warning. */
export function GuidanceNotes({ notes }: GuidanceNotesProps): ReactElement | null {
  const { colors } = useTheme();
  const paddingVertical = useIsShortWindow() ? spacing.xs : spacing.sm;
  if (notes.length === 0) return null;
  const hasWarning = notes.some(({ isWarning }) => isWarning);
  const { foreground, background } = TONE_COLORS[hasWarning ? 'caution' : 'neutral'];

  return (
    <View style={[styles.card, { backgroundColor: colors[background], paddingVertical }]}>
      {notes.map((note) => (
        <GuidanceNoteRow key={note.title ?? note.message} note={note} color={foreground} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radius.control },
});
