import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Outcome, Report } from './components/Report';
import { style } from './Import.style';
import { importFiles, isZip } from './modules/importFiles';
import { Button, ErrorState, LoadingState, Progress, Row, Sheet, Text } from '../../components';
import { useApp, useTask, useToast, useVaultSummary } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';
import { FileService } from '../../services';

export const Import = ({ navigation, route }) => {
  const { vaultId } = route.params;
  const { client, replica, user } = useApp();
  const { toast } = useToast();
  const { noteCount = 0 } = useVaultSummary(vaultId) ?? {};
  const [progress, setProgress] = useState();
  const [report, setReport] = useState(route.params.report);

  const pick = useTask(async () => {
    const files = await FileService.pick();
    if (files.length === 0) return;
    try {
      const result = await importFiles({ client, replica, user, vaultId }, files, (step) =>
        setProgress({ ...step, before: noteCount }),
      );
      setReport(result);
      // The import carries on when its sheet is closed, and what it skipped must still be seen.
      const details = {
        label: WORDS.importing.details,
        onPress: () => navigation.navigate('Import', { report: result, vaultId }),
      };
      if (!navigation.isFocused()) toast(WORDS.importing.summary(result), details);
    } finally {
      setProgress(undefined);
      files.forEach((file) => file.release());
    }
  });

  if (progress) {
    const { before, done, file, total } = progress;

    return (
      <Sheet title={WORDS.importing.title}>
        <Text lines={2}>{WORDS.importing.working(file.name)}</Text>
        {total > 1 && <Progress done={done} label={WORDS.importing.title} total={total} />}
        {isZip(file) && (
          <LoadingState
            caption={noteCount > before ? WORDS.importing.arrived(noteCount - before) : WORDS.importing.sending}
          />
        )}
      </Sheet>
    );
  }

  const footer = (
    <>
      {report && <Button onPress={() => navigation.goBack()}>{WORDS.done}</Button>}
      <Button onPress={pick.run} variant={report ? 'quiet' : 'primary'}>
        {report ? WORDS.importing.chooseMore : WORDS.importing.choose}
      </Button>
    </>
  );

  const listsSkipped = !pick.error && report?.skipped.length > 0;

  return (
    <Sheet footer={footer} scroll={!listsSkipped} title={WORDS.importing.title}>
      {pick.error && <ErrorState error={pick.error} />}
      {!pick.error && report && (listsSkipped ? <Report report={report} /> : <Outcome report={report} />)}
      {!pick.error && !report && (
        <View style={style.intro}>
          <Text color="muted">{WORDS.importing.intro}</Text>
          <Row caption={WORDS.importing.filesCaption} icon={GLYPHS.notes} tile title={WORDS.importing.files} />
          <Row caption={WORDS.importing.zipCaption} icon={GLYPHS.folder} tile title={WORDS.importing.zip} />
        </View>
      )}
    </Sheet>
  );
};

Import.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };
