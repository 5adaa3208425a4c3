import { useEffect, useMemo, useState } from 'react';
import { haptics } from '../../../services/haptics';
import { UPLOAD_TIMEOUT_MS } from '../../../services/pickFile';

const PREVIEW_AFTER_MS = 250;

const run = (send, { file, query }, dryRun) =>
  send({
    method: 'POST',
    params: { ...JSON.parse(query), dryRun },
    file: file.bytes,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });

/**
 * Previews `file` again whenever it or the `choices` change, so that `apply` never does anything
 * but what is shown. `send(options)` must be stable. `result` stays while the next one is `checking`.
 */
export function useFileImport(send, file, choices) {
  const query = JSON.stringify(choices);
  const [tries, setTries] = useState(0);
  const asked = useMemo(() => file && { file, query, tries }, [file, query, tries]);
  const [answer, setAnswer] = useState({ asked: null });
  const [applying, setApplying] = useState(false);

  useEffect(() => {
    if (!asked) return undefined;
    let wanted = true;
    const timer = setTimeout(async () => {
      const { data, error } = await run(send, asked, true);
      if (wanted) setAnswer({ asked, result: data, error });
    }, PREVIEW_AFTER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [send, asked]);

  async function apply() {
    setApplying(true);
    const { data, error } = await run(send, asked, false);
    setAnswer((before) => ({ asked, result: data ?? before.result, error }));
    setApplying(false);
    if (data?.applied) haptics.success();
    else haptics.warning();
  }

  const checking = answer.asked !== asked;
  return {
    result: answer.asked?.file === file ? answer.result : undefined,
    error: checking ? undefined : answer.error,
    checking,
    applying,
    apply,
    checkAgain: () => setTries(tries + 1),
  };
}
