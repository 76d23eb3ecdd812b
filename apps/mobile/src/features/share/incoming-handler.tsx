import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { getFileErrorMessage } from '@/features/jobs/error-message';
import { ChooseToolSheet } from '@/features/tool-screen/choose-tool-sheet';
import { useToolLinks } from '@/features/widget/use-tool-links';
import { useServices } from '@/services/services-context';

import { type ImportedShare, importShare } from './import-share';
import { ShareNotices } from './share-notices';

/** Receives shared files, opened files and tool links. Mount it after the navigator, inside its container. */
export function IncomingHandler(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  // The share outlives `isOpen`, so that the sheet keeps its content while it slides away.
  const [share, setShare] = useState<ImportedShare>({ inputs: [], rejections: [] });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = useCallback(() => setIsOpen(false), []);

  useToolLinks(closeSheet);

  useEffect(
    () =>
      services.incoming.subscribeToFiles(async (files) => {
        try {
          setShare(await importShare(services, files));
          setIsOpen(true);
        } catch (error) {
          showToast(getFileErrorMessage(t, error), 'error');
        }
      }),
    [services, t],
  );

  return (
    <ChooseToolSheet inputs={share.inputs} isOpen={isOpen} onClose={closeSheet}>
      <ShareNotices share={share} />
    </ChooseToolSheet>
  );
}
