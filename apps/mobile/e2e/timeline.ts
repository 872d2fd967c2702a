/** The dates of the cards that are wholly in view under the running head, from the top down. */
export function datesInView(page) {
  return page.getByTestId("timeline-list").evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll("[data-testid^=timeline-card]")]
      .map((card) => ({ date: card.dataset.testid.slice(-10), box: card.getBoundingClientRect() }))
      .filter(({ box }) => box.top >= frame.top + 40 && box.bottom <= frame.bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ date }) => date);
  });
}

export const topDate = async (page) => (await datesInView(page))[0];

export async function scrollBy(page, distance) {
  await page.getByTestId("timeline-list").evaluate((list, by) => (list.scrollTop += by), distance);
  await page.waitForTimeout(250);
}

export async function jumpTo(app, month) {
  await app.openSheet(app.button("Jump to month"));
  await app.page.getByRole("radio", { name: month.slice(-4) }).tap();
  await app.button(month).tap();
}
