import { View } from 'react-native';
import { formatCount, formatRupeesShort } from '#rules/money.js';
import { Text } from '../../../components/Text';
import { layout } from '../../../styles/theme';

const WARNINGS = {
  out_of_stock: 'out of stock',
  overlap: 'in an overlapping section',
  no_saving: 'not below the usual price',
  archived: 'no longer sold',
};

function stockNote({ inStockPaise, restockedPaise }) {
  if (restockedPaise === Infinity) return 'Only the stock limits this. Set packs aside to cap it.';
  return (
    restockedPaise > inStockPaise && `Up to ${formatRupeesShort(restockedPaise)} if you restock.`
  );
}

const warningCounts = (warnings) =>
  Object.entries(WARNINGS).flatMap(([code, words]) => {
    const { length } = [...warnings.values()].filter((list) =>
      list.some((warning) => warning.code === code),
    );
    return length > 0 ? `${formatCount(length)} ${words}` : [];
  });

/** `most` is from `mostGivenAway` and `warnings` from `sectionWarnings`. */
export function GiveawaySummary({ most, warnings, running }) {
  const note = stockNote(most);
  const counts = warningCounts(warnings);
  return (
    <View testID="giveaway">
      <View style={layout.spread}>
        <Text style={layout.fill}>{running ? 'Can still give away' : 'Gives away at most'}</Text>
        <Text variant="title">{formatRupeesShort(most.inStockPaise)}</Text>
      </View>
      {note && (
        <Text variant="small" tone={most.restockedPaise === Infinity ? 'warning' : 'muted'}>
          {note}
        </Text>
      )}
      {counts.length > 0 && (
        <Text variant="small" tone="warning">{`To check: ${counts.join(', ')}.`}</Text>
      )}
    </View>
  );
}
