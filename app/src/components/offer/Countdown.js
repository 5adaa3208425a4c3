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
const BAR_STEPS = 500;

/** "6d 04h 10m", and within a day "4h 10m 33s". */
function formatTimeLeft(ms) {
  const hours = Math.floor((ms % DAY) / HOUR);
  const minutes = twoDigits(Math.floor((ms % HOUR) / MINUTE));
  return ms >= DAY
    ? `${Math.floor(ms / DAY)}d ${twoDigits(hours)}h ${minutes}m`
    : `${hours}h ${minutes}m ${twoDigits(Math.floor((ms % MINUTE) / SECOND))}s`;
}

/** `describe(ms)` of the time until `moment`, by the server's clock. It ticks only while in view, and redraws only on a change. */
function useTimeLeft(moment, describe) {
  const read = useCallback(
    () => describe(Math.max(0, Date.parse(moment) - serverNow())),
    [moment, describe],
  );
  const [value, setValue] = useState(read);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setValue(read());
      const timer = setInterval(tick, SECOND);
      tick();
      return () => clearInterval(timer);
    }, [read]),
  );
  return value;
}

function Clock({ moment, upcoming, tone }) {
  const left = useTimeLeft(moment, formatTimeLeft);
  return (
    <Text role="timer" variant="label" tone={tone} style={styles.left}>
      {upcoming ? 'Starts' : 'Ends'} in {left}
    </Text>
  );
}

function TimeBar({ section: { startsAt, endsAt }, ...props }) {
  const shareOf = useCallback(
    (ms) => Math.ceil((BAR_STEPS * ms) / (Date.parse(endsAt) - Date.parse(startsAt))) / BAR_STEPS,
    [startsAt, endsAt],
  );
  const progress = useTimeLeft(endsAt, shareOf);
  return (
    <Bar
      aria-hidden
      progress={progress}
      animated={false}
      width={null}
      height={4}
      borderWidth={0}
      {...props}
    />
  );
}

/** The time to a section's end, or to its start if it is `upcoming`. A tick redraws nothing else. */
export const Countdown = memo(function Countdown({ section, upcoming, inverse, style }) {
  const moment = upcoming ? section.startsAt : section.endsAt;
  const tone = inverse ? 'inverse' : offerTone(section.kind);
  return (
    <View style={[styles.countdown, style]}>
      <View style={[layout.wrap, styles.words]}>
        <Icon name="time-outline" size={16} tone={tone} />
        <Clock key={moment} moment={moment} upcoming={upcoming} tone={tone} />
        <Text variant="caption" tone={tone}>
          {formatDateTime(moment)}
        </Text>
      </View>
      {!upcoming && (
        <TimeBar
          section={section}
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
