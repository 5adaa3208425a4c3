import { useState } from 'react';
import { useProductView } from '../../hooks/useProductView';
import { IconButton } from '../Button';
import { Pill } from '../Pill';
import { EmptyState } from '../States';
import { FilterDialog } from './FilterDialog';

/** The button that opens sorting and filters. `browse` is from useProductFilters. */
export function ProductFilters({ browse }) {
  const [open, setOpen] = useState(false);
  const inForce = browse.activeCount + (browse.sort ? 1 : 0);
  return (
    <>
      <Pill
        icon="options-outline"
        label="Filter"
        aria-label="Sort and filter"
        count={inForce || undefined}
        selected={inForce > 0}
        onPress={() => setOpen(true)}
      />
      {open && <FilterDialog browse={browse} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Switches every ProductGrid between cards and rows. */
export function ViewToggle() {
  const { view, setView } = useProductView();
  const other = view === 'cards' ? 'rows' : 'cards';
  return (
    <IconButton
      icon={other === 'rows' ? 'list-outline' : 'grid-outline'}
      label={`Show as ${other}`}
      onPress={() => setView(other)}
    />
  );
}

export function NoProducts({ onClear }) {
  return (
    <EmptyState
      icon="search-outline"
      title="No products match"
      message="Try fewer filters or other words."
      action={{ title: 'Clear filters', onPress: onClear }}
    />
  );
}
