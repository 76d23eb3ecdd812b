import { computeUnitCost, type ServerTool } from '@pixmill/contract/tools';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Backdrop } from '@/components/layout/backdrop';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { sumSizeBytes } from '@/features/picker/input-file';
import { InputPreview } from '@/features/picker/input-preview';
import { InputStrip } from '@/features/picker/input-strip';
import { PickerNotices } from '@/features/picker/picker-notices';
import { SourceCard } from '@/features/picker/source-card';
import type { ToolInputs } from '@/features/picker/use-tool-inputs';
import { ServerStatusBanner } from '@/features/quota/server-status-banner';
import { useServerStatus } from '@/features/quota/use-server-status';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';

interface ToolScreenProps {
  tool: ServerTool;
  /** Absent for a tool that takes no file. */
  inputs?: ToolInputs;
  /** Replaces the count and size of the inputs in the header. */
  subtitle?: string;
  /** Replaces the selected image's preview. Shown once there is an input, or always for a tool without inputs. */
  preview?: ReactNode;
  /** Replaces the thumbnail strip. */
  strip?: ReactNode;
  /** A banner above the button, while the server is reachable. */
  footerNotice?: ReactNode;
  /** Names the outcome, such as "Convert to JPG". */
  submitLabel: string;
  isValid: boolean;
  onSubmit: () => Promise<void>;
  /** The option cards. */
  children: ReactNode;
}

/** The layout of every server tool: preview, inputs, options and the pinned button with its cost. */
export function ToolScreen({
  tool,
  inputs,
  subtitle,
  preview,
  strip,
  footerNotice,
  submitLabel,
  isValid,
  onSubmit,
  children,
}: ToolScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, joinDetails } = useFormatters();
  const { files } = useServices();
  const serverStatus = useServerStatus();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const inputFiles = inputs?.files ?? [];
  const selectedFile = inputs?.selectedFile;
  const hasInputs = !inputs || inputFiles.length > 0;
  const totalSize = formatBytes(sumSizeBytes(inputFiles));
  const inputSummary = joinDetails(
    inputs?.mediaKind === 'image' && t('picker.imageCount', { count: inputFiles.length }),
    totalSize,
  );

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    setIsSubmitting(true);
    await onSubmit().finally(() => setIsSubmitting(false));
  }

  return (
    <Screen
      title={t(`tools.${tool}.name`)}
      subtitle={subtitle ?? (selectedFile ? inputSummary : t(`tools.${tool}.summary`))}
      backdrop={
        <Backdrop uri={selectedFile && inputs.mediaKind === 'image' ? files.getUri(selectedFile.path) : undefined} />
      }
      preview={
        inputs ? (
          <>
            {selectedFile ? (preview ?? <InputPreview file={selectedFile} />) : <SourceCard inputs={inputs} />}
            {selectedFile && (strip ?? <InputStrip inputs={inputs} />)}
            <PickerNotices inputs={inputs} />
          </>
        ) : (
          preview
        )
      }
      footer={
        <>
          <ServerStatusBanner />
          {serverStatus === 'online' && footerNotice}
          <Button
            testID="submit"
            label={submitLabel}
            detail={hasInputs ? t('common.unitCount', { count: computeUnitCost(tool, inputFiles.length) }) : undefined}
            isDisabled={!hasInputs || !isValid || serverStatus !== 'online' || inputs?.isImporting}
            isLoading={isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
