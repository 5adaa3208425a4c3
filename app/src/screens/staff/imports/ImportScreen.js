import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Picker } from '../../../components/form/Picker';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useGo } from '../../../hooks/useGo';
import { isPassing } from '../../../services/api';
import { countOf } from '../../../utils/text';
import { FileField } from './FileField';
import { ImportResult } from './ImportResult';
import { useFileImport } from './useFileImport';

function NextStep({ run: { result, error, checking, applying, apply, checkAgain }, noun }) {
  const go = useGo();
  if (checking) return <Button title="Checking the file…" busy />;
  if (error) {
    return (
      <>
        <Notice tone="danger" message={error.message} />
        {isPassing(error) && <Button title="Check the file again" onPress={checkAgain} />}
      </>
    );
  }
  if (result.errorCount > 0) {
    const message = `Nothing is imported while a row has an error. Put ${countOf(result.errorCount, 'row')} right, then choose the file again.`;
    return <Notice tone="danger" message={message} />;
  }
  const count = result.created + result.updated;
  if (count > 0 && !result.applied) {
    return <Button title={`Import ${countOf(count, noun)}`} busy={applying} onPress={apply} />;
  }
  return (
    <>
      <Notice
        tone="success"
        message={count > 0 ? `Imported ${countOf(count, noun)}.` : 'This file changes nothing.'}
      />
      <Button title="Done" onPress={go.back} />
    </>
  );
}

/**
 * A whole screen that imports a CSV or XLSX file: choose, preview, then all rows or none.
 * - `send(options)`: a stable mutation trigger, given the options of a request without its `url`.
 * - `choices`: more of the query string, and `children`: the controls that set them.
 * - `exampleIn(result)`: a line under those controls that shows what they come to.
 * - `noun`: what a row is. `describeRow` is ImportResult's. `hint` says what the file should hold.
 */
export function ImportScreen({
  send,
  choices,
  noun,
  describeRow,
  hint,
  exampleIn,
  maxMegabytes,
  children,
  ...screen
}) {
  const [file, setFile] = useState(null);
  const [sheet, setSheet] = useState(null);
  const run = useFileImport(send, file, { ...choices, sheet });
  const { result } = run;
  const settled = run.applying || result?.applied;
  // A refused sheet gives no result, and there must still be a way to choose another.
  const sheets = result?.sheets.map(({ name }) => name) ?? [sheet];

  const header = (
    <Section>
      <FileField
        label={`CSV or XLSX file, up to ${maxMegabytes} MB`}
        hint={file ? null : hint}
        maxMegabytes={maxMegabytes}
        value={file}
        disabled={run.applying}
        onChange={(picked) => {
          setFile(picked);
          setSheet(null);
        }}
      />
      {!settled && (sheet || sheets.length > 1) && (
        <Picker
          label="Sheet"
          placeholder="Every sheet with a list"
          options={sheets}
          value={sheet}
          onChange={setSheet}
        />
      )}
      {!settled && children}
      {!settled && result && <Notice message={exampleIn?.(result)} />}
    </Section>
  );
  return (
    <Screen {...screen} footer={file && <NextStep run={run} noun={noun} />}>
      <ImportResult result={result} describeRow={describeRow} header={header} />
    </Screen>
  );
}
