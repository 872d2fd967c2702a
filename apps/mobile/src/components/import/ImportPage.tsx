import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Notice } from "@/components/ui/Notice";
import { useDiary } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import type { ImportJob } from "@/lib/import/import-job";
import type { ImportPlan } from "@/lib/import/import-plan";
import { LINKS } from "@/links";

import { describeFailure, READABLE_FILES } from "./failures";
import { Headline } from "./Headline";
import { ImportFrame } from "./ImportFrame";
import { ImportPreview } from "./ImportPreview";
import { ImportProgress } from "./ImportProgress";
import { SampleDays } from "./SampleDays";
import { useImportUndo } from "./useImportUndo";

export function ImportPage(): ReactNode {
  const { t } = useLingui();
  const { importer } = useDiary();
  const job = useStore(importer.current);
  useEffect(() => importer.close, [importer]);
  return job ? (
    <ImportSteps job={job} />
  ) : (
    <ImportFrame
      headline={<ChooseFile title={t`Import a file`} detail={t(READABLE_FILES)} action={t`Choose a file`} />}
    />
  );
}

function ImportSteps({ job }: { job: ImportJob }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  // Progress redraws only its bar.
  const { stage, plan, failure, answers } = useStore(
    job.state,
    useShallow(({ stage, plan, failure, answers }) => ({ stage, plan, failure, answers })),
  );
  // Words typed while the import is being written would be typed on days that it is about to change.
  usePreventRemove(stage === "writing", () => undefined);

  if (stage === "done" && plan) return <ImportDone plan={plan} />;
  if (failure && failure !== "write-failed") {
    const [title = "", detail = ""] = describeFailure(failure, labels).map((message) => t(message));
    return (
      <ImportFrame
        testID="import-error"
        spoken={`${title}\n${detail}`}
        headline={<ChooseFile title={title} detail={detail} action={t`Choose another file`} />}
      />
    );
  }

  const days = plan?.diary.days.length ?? 0;
  const title = t({ message: plural(days, { one: "# day", other: "# days" }) });
  return (
    <ImportFrame
      testID={plan ? "import-preview" : undefined}
      spoken={plan ? title : ""}
      headline={plan && <Headline diary={plan.diary} title={title} />}
      footer={<Confirmation job={job} />}
    >
      {plan && <ImportPreview plan={plan} answers={answers} onAnswer={job.answer} />}
    </ImportFrame>
  );
}

function Confirmation({ job }: { job: ImportJob }): ReactNode {
  const { t } = useLingui();
  const goTo = useGoTo();
  const { stage, progress, plan, failure } = useStore(job.state);
  const isOpen = Boolean(plan?.diary.questions.open.length);
  const obstacle = failure
    ? t`Couldn't save, so nothing was imported. Free some storage and try again.`
    : isOpen && t`This file can be read in more than one way. Choose above.`;
  return (
    <>
      <LiveRegion spoken={obstacle || ""}>
        {obstacle && (
          <AppText face="small" weight="strong">
            {obstacle}
          </AppText>
        )}
      </LiveRegion>
      {stage !== "waiting" ? (
        <ImportProgress
          label={stage === "reading" ? t`Reading the file` : t`Adding to your diary`}
          done={progress}
        />
      ) : plan?.hasChanges || isOpen ? (
        <TextButton
          label={t`Add to my diary`}
          testID="import-confirm"
          disabled={isOpen}
          onPress={() => void job.confirm()}
        />
      ) : (
        <TextButton label={t`Done`} onPress={goTo.back} />
      )}
    </>
  );
}

function ImportDone({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useLingui();
  const { isUndoing, undo } = useImportUndo();
  const days = plan.merge.changed.length;
  const title =
    days > 0
      ? t({ message: plural(days, { one: "Imported # day", other: "Imported # days" }) })
      : t`Settings restored`;
  return (
    <ImportFrame
      spoken={title}
      headline={<Headline diary={plan.diary} title={title} />}
      footer={
        <>
          <TextButton
            look="bare"
            label={t`Undo this import`}
            testID="import-undo"
            disabled={isUndoing}
            onPress={undo}
          />
          <TextButton
            label={t`Done`}
            testID="import-done"
            disabled={isUndoing}
            onPress={() => router.dismissTo(LINKS.today)}
          />
        </>
      }
    >
      <SampleDays title={t`How it begins`} merge={plan.merge} />
    </ImportFrame>
  );
}

function ChooseFile(words: { title: string; detail: string; action: string }): ReactNode {
  const { importer } = useDiary();
  return <Notice {...words} onAction={() => void importer.choose()} />;
}
