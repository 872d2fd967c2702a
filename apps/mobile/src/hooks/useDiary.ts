import { type Context, createContext, useContext } from "react";
import { useStore } from "zustand";

import type { Device } from "@/lib/device/types";
import type { Diary } from "@/lib/diary/diary";
import type { DiaryState } from "@/lib/diary/store";

export const DeviceContext = createContext<Device | null>(null);
export const DiaryContext = createContext<Diary | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error("This component must be inside DiaryProvider.");
  return value;
}

export function useDevice(): Device {
  return useProvided(DeviceContext);
}

export function useDiary(): Diary {
  return useProvided(DiaryContext);
}

/** Re-renders only when the selected value changes. Every selector runs on every keystroke, so keep it cheap. */
export function useDiaryState<Value>(select: (state: DiaryState) => Value): Value {
  return useStore(useDiary().store, select);
}
