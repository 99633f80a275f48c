import { IconButton } from '../../components/IconButton.js';
import { useSheet } from '../../hooks/useSheet.js';
import { ShareSheet } from './ShareSheet.js';
import { SHARE_TEXTS } from './shareTexts.js';

/** The header action that opens the share sheet of `kind`, "duty" or "holdover". */
export function ShareButton({ kind }) {
  const shareSheet = useSheet();

  return (
    <>
      <IconButton icon="share-outline" label={SHARE_TEXTS[kind].title} onPress={shareSheet.open} />
      {shareSheet.isOpen && <ShareSheet kind={kind} onClose={shareSheet.close} />}
    </>
  );
}
