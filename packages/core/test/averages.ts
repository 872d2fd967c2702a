export function naiveAverage(days) {
  const scores = days.map((day) => day.score).filter((score) => score !== null);
  const mean = scores.reduce((a, b) => a + b, 0) / scores.length;
  // The nudge rounds an exact half up, which binary fractions would not always do.
  return scores.length ? Number((mean + 1e-9).toFixed(1)) : null;
}
