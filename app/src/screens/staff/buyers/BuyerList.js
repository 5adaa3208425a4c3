import { useState } from 'react';
import { formatRupeesShort } from '#rules/money.js';
import { PagedList } from '../../../components/PagedList';
import { PillStrip } from '../../../components/PillStrip';
import { useGo } from '../../../hooks/useGo';
import { useBuyersInfiniteQuery } from '../../../store/staffBuyersApi';
import { RecordCard } from '../RecordCard';
import { useListSearch } from '../useListSearch';

const PILLS = [
  { key: 'all', label: 'All' },
  { key: 'credit', label: 'With credit' },
];

const tagsOf = ({ creditApproved, creditLimitPaise, outstandingPaise, gstinHint }) => [
  creditApproved && { label: `Limit ${formatRupeesShort(creditLimitPaise)}`, tone: 'success' },
  outstandingPaise > 0 && { label: `Owes ${formatRupeesShort(outstandingPaise)}`, tone: 'warning' },
  gstinHint && { label: 'Check GSTIN', tone: 'warning', icon: 'flag' },
];

export default function BuyerList() {
  const go = useGo();
  const [shown, setShown] = useState('all');
  const { q, search } = useListSearch('Business, email, GSTIN or phone');
  const query = useBuyersInfiniteQuery(q || shown === 'all' ? { q } : { creditApproved: true });
  return (
    <>
      <PillStrip pills={PILLS} selectedKey={shown} onSelect={setShown} search={search} />
      <PagedList
        query={query}
        keyOf={({ userId }) => userId}
        empty={{
          icon: 'people-outline',
          title: q ? 'No buyers match' : 'No buyer has credit',
          message: q
            ? 'Try part of the name or the phone number.'
            : 'Open a buyer under All to approve it.',
        }}
        renderItem={(buyer) => (
          <RecordCard
            role="link"
            title={buyer.businessName ?? buyer.email}
            details={
              buyer.businessName ? [`${buyer.email} · ${buyer.state}`] : ['No business profile']
            }
            tags={tagsOf(buyer)}
            onPress={() => go.to('StaffBuyer', { userId: buyer.userId })}
          />
        )}
      />
    </>
  );
}
