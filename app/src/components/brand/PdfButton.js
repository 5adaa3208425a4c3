import { useOnline } from '../../hooks/useOnline';
import { PageButton } from '../PageButton';

/** Opens one of a brand's documents. It waits for `url`, which only a fresh answer has. */
export function PdfButton({ url, ...props }) {
  const online = useOnline();
  return <PageButton url={url} disabled={!url || !online} kind="secondary" compact {...props} />;
}
