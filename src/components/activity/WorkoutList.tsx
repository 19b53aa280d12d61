import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { getWeekRange } from '../../domain/dates';
import type { WorkoutWeek } from '../../domain/workouts';
import { useProfile, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { ListCardSegment } from '../ListCardSegment';
import { useDeleteWorkout } from './useDeleteWorkout';
import { WeekHeader } from './WeekHeader';
import { WeekSummaryCard } from './WeekSummaryCard';
import { WorkoutRow } from './WorkoutRow';

interface Props {
  weeks: WorkoutWeek[];
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function WorkoutList({ weeks, footer, onEndReached }: Props) {
  const today = useToday();
  const { weekStartDay } = useProfile();
  const deleteWorkout = useDeleteWorkout();
  const currentRange = getWeekRange(today, weekStartDay);
  const currentWeek = weeks.find(({ range }) => range.startDate === currentRange.startDate);

  return (
    <SectionList
      sections={weeks.map(week => ({ key: week.range.startDate, week, data: week.workouts }))}
      ListHeaderComponent={
        <WeekSummaryCard week={currentWeek ?? { range: currentRange, workouts: [] }} />
      }
      renderSectionHeader={({ section }) => <WeekHeader week={section.week} />}
      renderItem={({ item, index, section }) => (
        <ListCardSegment
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onDelete={() => deleteWorkout(item)}
        >
          <WorkoutRow workout={item} />
        </ListCardSegment>
      )}
      ListFooterComponent={footer}
      stickySectionHeadersEnabled={false}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.lg },
});
