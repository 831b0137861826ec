import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Sheet } from '../../components/Sheet.js';
import { showToast } from '../../components/toast/showToast.js';
import { markFilesExported, shareExportFile } from '../../redux/reports/exportThunks.js';
import { withErrorToast } from '../shared/errors/withErrorToast.js';
import { useSheetSuspension } from '../shared/navigation/useSheetSuspension.js';
import { describeItemCount, IMPORT_INSTRUCTIONS } from './exportTexts.js';

/**
 * Shares `files` one by one, and is closed while there are none. The share sheet cannot tell
 * whether a file arrived, so only the user marks files as exported, and only those they shared.
 */
export function ExportFilesSheet({ format, files, onClose }) {
  const dispatch = useDispatch();
  const [offeredFiles, setOfferedFiles] = useState([]);
  const { isSuspended, suspendFor, handleClosed } = useSheetSuspension();
  const sharedFiles = files.filter((file) => offeredFiles.includes(file));
  const nextFile = files.find((file) => !offeredFiles.includes(file));

  const openShareSheet = withErrorToast(async (file) => {
    await dispatch(shareExportFile(file));
    setOfferedFiles([...sharedFiles, file]);
  });
  // On iOS, react-native-share can dismiss the modal that presented its share sheet.
  const shareFile = (file) => suspendFor(() => openShareSheet(file));

  const markSharedFiles = withErrorToast(async () => {
    await dispatch(markFilesExported({ format, files: sharedFiles }));
    onClose();
    showToast({ message: `${formatCount(sharedFiles.length, 'file')} marked as exported` });
  });

  return (
    <Sheet
      visible={files.length > 0 && !isSuspended}
      title={`${formatCount(files.length, 'file')} ready`}
      onClose={onClose}
      onClosed={handleClosed}
      footer={
        <>
          {sharedFiles.length > 0 && (
            <Button
              label={
                nextFile
                  ? `Mark ${formatCount(sharedFiles.length, 'file')} as exported`
                  : 'Mark as exported'
              }
              icon={Check}
              variant={nextFile ? 'secondary' : 'primary'}
              onPress={markSharedFiles}
            />
          )}
          {nextFile && (
            <Button
              label={
                files.length > 1
                  ? `Share file ${files.indexOf(nextFile) + 1} of ${files.length}`
                  : 'Share file'
              }
              icon={Share}
              onPress={() => shareFile(nextFile)}
            />
          )}
        </>
      }
    >
      <Banner
        message={
          sharedFiles.length > 0
            ? 'Once a file has arrived, mark it as exported, and the next export leaves its contents out.'
            : IMPORT_INSTRUCTIONS[format]
        }
      />
      <Card>
        {files.map((file) => (
          <ListRow
            key={file.fileName}
            icon={sharedFiles.includes(file) ? Check : Share}
            title={`${describeItemCount(file.content, file.keys.length)} · ${formatCents(file.totalCents)}`}
            subtitle={sharedFiles.includes(file) ? 'Tap to share again' : file.fileName}
            chevron={false}
            onPress={() => shareFile(file)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
