import { getVersionTitle, omitBaseline } from '@dentwright/domain/approvals/estimateVersion.js';
import { listDocumentPhotos } from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { showToast } from '../../components/toast/showToast.js';
import { shareEstimatePdf } from '../../redux/documents/shareEstimatePdf.js';

/** A supplement can also go out as the whole estimate, and either with or without its photos. */
function listPdfOptions(estimate, currentVersion) {
  const versions = currentVersion.baseline
    ? [currentVersion, omitBaseline(currentVersion)]
    : [currentVersion];
  return versions.flatMap((version) => {
    const title = version === currentVersion ? getVersionTitle(version) : 'Full estimate';
    const photoCount = listDocumentPhotos(estimate, version).length;
    if (photoCount === 0) return [{ label: title, version, includesPhotos: false }];
    return [
      { label: `${title} with ${formatCount(photoCount, 'photo')}`, version, includesPhotos: true },
      { label: `${title} without photos`, version, includesPhotos: false },
    ];
  });
}

/** Shares at once when there is only one PDF to make, and otherwise asks which. */
export function SharePdfButton({ estimate, version, ...buttonProps }) {
  const dispatch = useDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const options = listPdfOptions(estimate, version);

  async function shareOption({ label, ...option }) {
    setIsSharing(true);
    try {
      const { missingPhotoCount } = await dispatch(shareEstimatePdf({ estimate, ...option }));
      if (missingPhotoCount > 0) {
        const photos = formatCount(missingPhotoCount, 'photo');
        showToast({ tone: 'error', message: `The PDF lacks ${photos} not on this phone yet` });
      }
    } catch {
      showToast({ tone: 'error', message: "The PDF couldn't be shared. Try again." });
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <>
      <Button
        label="Share PDF"
        icon={Share}
        busy={isSharing}
        onPress={() => (options.length === 1 ? shareOption(options[0]) : setIsChoosing(true))}
        {...buttonProps}
      />
      <MenuSheet
        title="Share PDF"
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        items={options.map((option) => ({
          label: option.label,
          icon: option.includesPhotos ? ImageIcon : FileText,
          onPress: () => shareOption(option),
        }))}
      />
    </>
  );
}
