import { useState } from 'react';
import { ORDER_STATUSES } from '#rules/orders.js';
import { PagedList } from '../../../components/PagedList';
import { PillStrip } from '../../../components/PillStrip';
import { Text } from '../../../components/Text';
import { useOrderQueueInfiniteQuery } from '../../../store/staffOrdersApi';
import { capitalised } from '../../../utils/text';

export default function OrderQueue() {
  const [status, setStatus] = useState('placed');
  const query = useOrderQueueInfiniteQuery({ status });
  const counts = query.data?.pages[0].counts;
  const pills = ORDER_STATUSES.map((key) => ({
    key,
    label: capitalised(key),
    count: counts?.[key],
  }));
  return (
    <>
      <PillStrip pills={pills} selectedKey={status} onSelect={setStatus} />
      <PagedList
        query={query}
        renderItem={(order) => <Text>{order.number}</Text>}
        empty={{ title: `No ${status} orders` }}
      />
    </>
  );
}
