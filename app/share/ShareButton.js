import { useState } from 'react';
import { IconButton } from '../../components/IconButton.js';
import { ShareSheet } from './ShareSheet.js';
import { SHARE_TEXTS } from './shareTexts.js';

/** The header action that opens the share sheet of `kind`, "duty" or "holdover". */
export function ShareButton({ kind }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={SHARE_TEXTS[kind].title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ShareSheet kind={kind} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
