import { StyleSheet, View } from 'react-native';

import { useTourRun } from '@/hooks/tourRun/useTourRun';

import { MiniPlayer } from './MiniPlayer';

/** The mini player as a full row of an `ActionBar`. */
export function DockedMiniPlayer() {
  if (!useTourRun()) return null;
  return (
    <View style={styles.row}>
      <MiniPlayer />
    </View>
  );
}

const styles = StyleSheet.create({ row: { width: '100%' } });
