import { useWindowDimensions, View } from 'react-native';

import { StatusView, type StatusViewProps } from './StatusView';

const HEIGHT_FRACTION = 0.68;

/** A StatusView for a FlashList, which gives it no height to be centred in. */
export function EmptyList(props: StatusViewProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={{ minHeight: height * HEIGHT_FRACTION }}>
      <StatusView {...props} />
    </View>
  );
}
