import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiary } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { type ImportJob, needsDateOrder } from "@/lib/state/import-job";
import { SPACE } from "@/theme";

import { ImportPreview } from "./ImportPreview";
import { ImportProgress } from "./ImportProgress";
import { describeFault, READABLE_FILES, WRITE_FAILED } from "./wording";

export function ImportPage(): ReactNode {
  const { importer } = useDiary();
  const job = useStore(importer.current);
  useEffect(() => importer.close, [importer]);
  return job ? (
    <ImportSteps job={job} />
  ) : (
    <Frame>
      <ChooseFile title="Import a file" detail={READABLE_FILES} action="Choose a file" />
    </Frame>
  );
}

function ImportSteps({ job }: { job: ImportJob }): ReactNode {
  const labels = useLabels();
  const goTo = useGoTo();
  const state = useStore(job.state);
  const { stage, progress, plan, fault } = state;
  const areDatesOpen = needsDateOrder(state);
  // Words typed while the import is being written would be typed on days that it is about to change.
  usePreventRemove(stage === "writing", () => undefined);
  useEffect(() => {
    if (stage === "done") router.dismissTo("/");
  }, [stage]);

  if (fault && fault !== "write-failed") {
    const message = describeFault(fault, labels);
    return (
      <Frame spoken={`${message.title}. ${message.detail}`}>
        <View testID="import-error" style={styles.grow}>
          <ChooseFile {...message} action="Choose another file" />
        </View>
      </Frame>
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
  const found = plan ? labels.counted(plan.diary.days.length, "day") : "";
  return (
    <Frame
      spoken={fault ? WRITE_FAILED : found}
      footer={
        <>
          {fault && (
            <AppText face="small" weight="strong">
              {WRITE_FAILED}
            </AppText>
          )}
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
    </Frame>
  );
}

function ChooseFile(words: { title: string; detail: string; action: string }): ReactNode {
  const { importer } = useDiary();
  return <Notice {...words} onAction={() => void importer.choose()} />;
}

interface FrameProps {
  spoken?: string;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function Frame({ spoken = "", footer, children }: FrameProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  return (
    <Page>
      <LiveRegion spoken={spoken} style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <PageHeader title="Import" onBack={useGoTo().back} />
          {children}
        </ScrollView>
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      </LiveRegion>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
});
