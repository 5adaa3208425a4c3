import { Screen } from '../../../components/Screen';
import { QueryView } from '../../../components/States';

/** Draws `children(data)`, a whole screen, once `query` has data. A skipped query gives undefined. */
export function WhenLoaded({ title, query, children }) {
  if (query.isUninitialized || query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
}
