import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { DAY, formatDateTime, HOUR, MINUTE, twoDigits } from '#rules/time.js';
import { serverNow } from '../../services/clock';
import { colors, layout, space, toneColor } from '../../styles/theme';
import { offerTone } from '../../utils/prices';
import { Icon } from '../Icon';
import { Text } from '../Text';

const SECOND = 1000;

/** "6d 04h 10m", and within a day "4h 10m 33s". */
function formatTimeLeft(ms) {
  const hours = Math.floor((ms % DAY) / HOUR);
  const minutes = twoDigits(Math.floor((ms % HOUR) / MINUTE));
  return ms >= DAY
    ? `${Math.floor(ms / DAY)}d ${twoDigits(hours)}h ${minutes}m`
    : `${hours}h ${minutes}m ${twoDigits(Math.floor((ms % MINUTE) / SECOND))}s`;
}

/** The time until `moment` by the server's clock, ticking only while the screen is in view. */
function useTimeLeft(moment) {
  const [now, setNow] = useState(serverNow);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow(serverNow());
      const timer = setInterval(tick, SECOND);
      tick();
      return () => clearInterval(timer);
    }, []),
  );
  return Math.max(0, Date.parse(moment) - now);
}

/** The time to a section's end, or to its start if it is `upcoming`. A tick redraws nothing else. */
export const Countdown = memo(function Countdown({ section, upcoming, inverse, style }) {
  const moment = upcoming ? section.startsAt : section.endsAt;
  const left = useTimeLeft(moment);
  const tone = inverse ? 'inverse' : offerTone(section.kind);
  return (
    <View style={[styles.countdown, style]}>
      <View style={[layout.wrap, styles.words]}>
        <Icon name="time-outline" size={16} tone={tone} />
        <Text role="timer" variant="label" tone={tone} style={styles.left}>
          {upcoming ? 'Starts' : 'Ends'} in {formatTimeLeft(left)}
        </Text>
        <Text variant="caption" tone={tone}>
          {formatDateTime(moment)}
        </Text>
      </View>
      {!upcoming && (
        <Bar
          aria-hidden
          progress={left / (Date.parse(section.endsAt) - Date.parse(section.startsAt))}
          animated={false}
          width={null}
          height={4}
          borderWidth={0}
          color={toneColor(tone)}
          unfilledColor={inverse ? 'rgba(255, 255, 255, 0.3)' : colors.hairline}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  countdown: { gap: space.xs },
  words: { gap: space.xs },
  left: { flexGrow: 1 },
});
