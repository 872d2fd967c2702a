import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Notice } from "@/components/ui/Notice";
import { useDiary } from "@/hooks/useDiary";
import { LINKS } from "@/links";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { type ImportJob, needsDateOrder } from "@/lib/import/import-job";

import { ImportFrame } from "./ImportFrame";
import { ImportPreview, PreviewHeadline } from "./ImportPreview";
import { ImportProgress } from "./ImportProgress";
import { describeFailure, READABLE_FILES, WRITE_FAILED } from "./wording";

export function ImportPage(): ReactNode {
  const { importer } = useDiary();
  const job = useStore(importer.current);
  useEffect(() => importer.close, [importer]);
  return job ? (
    <ImportSteps job={job} />
  ) : (
    <ImportFrame
      headline={<ChooseFile title="Import a file" detail={READABLE_FILES} action="Choose a file" />}
    />
  );
}

function ImportSteps({ job }: { job: ImportJob }): ReactNode {
  const labels = useLabels();
  const goTo = useGoTo();
  const state = useStore(job.state);
  const { stage, progress, plan, failure } = state;
  const areDatesOpen = needsDateOrder(state);
  // Words typed while the import is being written would be typed on days that it is about to change.
  usePreventRemove(stage === "writing", () => undefined);
  useEffect(() => {
    if (stage === "done") router.dismissTo(LINKS.today);
  }, [stage]);

  if (failure && failure !== "write-failed") {
    const message = describeFailure(failure, labels);
    return (
      <ImportFrame
        testID="import-error"
        spoken={`${message.title}. ${message.detail}`}
        headline={<ChooseFile {...message} action="Choose another file" />}
      />
    );
  }

  const action =
    stage !== "waiting" ? (
      <ImportProgress
        label={stage === "reading" ? "Reading the file" : "Adding to your diary"}
        done={progress}
      />
    ) : plan?.hasChanges || areDatesOpen ? (
      <TextButton
        label="Add to my diary"
        testID="import-confirm"
        disabled={areDatesOpen}
        onPress={() => void job.confirm()}
      />
    ) : (
      <TextButton label="Done" onPress={goTo.back} />
    );
  return (
    <ImportFrame
      testID={plan ? "import-preview" : undefined}
      spoken={plan ? labels.counted(plan.diary.days.length, "day") : ""}
      headline={plan && <PreviewHeadline plan={plan} areDatesOpen={areDatesOpen} />}
      footer={
        <>
          <LiveRegion spoken={failure ? WRITE_FAILED : ""}>
            {failure && (
              <AppText face="small" weight="strong">
                {WRITE_FAILED}
              </AppText>
            )}
          </LiveRegion>
          {action}
        </>
      }
    >
      {plan && (
        <ImportPreview
          plan={plan}
          areDatesOpen={areDatesOpen}
          answers={state.answers}
          onAnswer={job.answer}
        />
      )}
    </ImportFrame>
  );
}

function ChooseFile(words: { title: string; detail: string; action: string }): ReactNode {
  const { importer } = useDiary();
  return <Notice {...words} onAction={() => void importer.choose()} />;
}
