import { isImageInputFormat } from '@pixmill/contract/formats';
import { isAiTool } from '@pixmill/contract/tools';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FolderDown from 'lucide-react-native/icons/folder-down';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { ActionTile, ActionTileRow } from '@/components/ui/action-tile';
import {
  getOutputs,
  getPrompt,
  isCombinedPdf,
  isInputReplaced,
  type Job,
  type JobItem,
  type JobOutput,
  sumJobSizes,
} from '@/features/jobs/job';
import { JobBackdrop } from '@/features/jobs/job-backdrop';
import type { InputFile } from '@/features/picker/input-file';
import { ChooseToolSheet } from '@/features/tool-screen/choose-tool-sheet';
import { useFormatters } from '@/i18n/use-formatters';

import { ExportFooter } from './export-footer';
import { FailureCard } from './failure-card';
import { JobMenu } from './job-menu';
import { OfflineBanner } from './offline-banner';
import { canEdit, canSaveToPhotos } from './output-formats';
import { OutputNotices } from './output-notices';
import { OutputPreview } from './output-preview';
import { OutputStrip } from './output-strip';
import { PromptCard } from './prompt-card';
import { SingleOutputActions } from './single-output-actions';
import { SizeCard } from './size-card';
import { useFileReuse } from './use-file-reuse';
import { useOutputExport } from './use-output-export';

/** The preview's largest share of a phone's height, chosen so that the cards below it need no scrolling. */
const PREVIEW_HEIGHT_RATIOS = { single: 0.39, batch: 0.31, withFailures: 0.28 };

function useSubtitle(job: Job): string {
  const { t } = useTranslation();
  const { formatBytes, joinDetails } = useFormatters();
  const count = getOutputs(job).length;
  if (count < job.items.length && !isCombinedPdf(job))
    return t('jobs.doneCount', { done: count, total: job.items.length });
  const { inputBytes, outputBytes } = sumJobSizes(job);
  const showsSavings = isInputReplaced(job) && outputBytes < inputBytes;
  const size = showsSavings
    ? t('result.smallerBy', { size: formatBytes(inputBytes - outputBytes) })
    : formatBytes(outputBytes);
  return joinDetails(t('common.fileCount', { count }), size);
}

interface OutputResultProps {
  job: Job;
  /** The selected item and its output. */
  item: JobItem;
  output: JobOutput;
  onSelectItem: (itemId: string) => void;
}

/** The Result of a job that has at least one output. */
export function OutputResult({ job, item, output, onSelectItem }: OutputResultProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = useSubtitle(job);
  const outputExport = useOutputExport();
  const { copyAsInputs, openInEditor } = useFileReuse();
  const [toolChoice, setToolChoice] = useState({ isOpen: false, inputs: [] as InputFile[] });
  const outputs = getOutputs(job);
  const isBatch = outputs.length > 1;
  const hasFailures = job.state === 'partial';
  const prompt = getPrompt(job);

  async function chooseTool(chosenOutputs: JobOutput[]): Promise<void> {
    const inputs = await copyAsInputs(chosenOutputs);
    setToolChoice({ isOpen: inputs.length > 0, inputs });
  }

  function renderSingleActions(closeMenu: () => void): ReactElement {
    return (
      <SingleOutputActions
        output={output}
        outputExport={outputExport}
        onUseAsInput={(chosenOutputs) => void chooseTool(chosenOutputs)}
        onAction={closeMenu}
      />
    );
  }

  return (
    <Screen
      title={job.state === 'cancelled' ? t('history.cancelled') : t(`result.titles.${job.tool}`)}
      subtitle={subtitle}
      actions={<JobMenu jobId={job.id} renderActions={isBatch ? renderSingleActions : undefined} />}
      backdrop={<JobBackdrop thumbnailPath={item.thumbnailPath} />}
      preview={
        <>
          <OutputPreview
            item={item}
            output={output}
            maxHeightRatio={
              PREVIEW_HEIGHT_RATIOS[hasFailures ? 'withFailures' : isBatch || isAiTool(job.tool) ? 'batch' : 'single']
            }
          />
          {isBatch && (
            <OutputStrip
              items={job.items.filter((candidate) => candidate.output)}
              selectedItemId={item.id}
              onSelect={onSelectItem}
            />
          )}
        </>
      }
      footer={<ExportFooter outputs={outputs} selectedOutput={output} outputExport={outputExport} />}
    >
      {hasFailures && <OfflineBanner />}
      {hasFailures && <FailureCard job={job} />}
      <OutputNotices job={job} item={item} />
      {prompt !== undefined && <PromptCard job={job} prompt={prompt} />}
      <SizeCard job={job} item={item} output={output} />
      <ActionTileRow>
        {outputs.every(canSaveToPhotos) && (
          <ActionTile
            icon={FolderDown}
            label={t('result.saveToFiles')}
            onPress={() => outputExport.saveToFiles(outputs)}
          />
        )}
        {canEdit(output) && (
          <ActionTile icon={PenTool} label={t('result.edit')} onPress={() => void openInEditor(output)} />
        )}
        {isImageInputFormat(output.format) && (
          <ActionTile
            icon={CornerDownRight}
            label={t('result.useAsInput')}
            isDirectional
            onPress={() => void chooseTool(outputs)}
          />
        )}
      </ActionTileRow>
      <ChooseToolSheet {...toolChoice} onClose={() => setToolChoice({ ...toolChoice, isOpen: false })} />
    </Screen>
  );
}
