/** The middle of each drawn cell, from the grid's corner, in a list for each shade. */
export function cellsByShade(app) {
  return app.id("contribution-grid").evaluate((grid) => {
    const corner = grid.getBoundingClientRect();
    return [...grid.querySelectorAll("path:not([fill=none])")].map((path) => {
      const probe = path.parentNode.appendChild(path.cloneNode());
      const centres = (path.getAttribute("d")?.match(/M[^M]+/g) ?? []).map((square) => {
        probe.setAttribute("d", square);
        const { x, y, width, height } = probe.getBoundingClientRect();
        return { x: Math.round(x + width / 2 - corner.x), y: Math.round(y + height / 2 - corner.y) };
      });
      probe.remove();
      return centres;
    });
  });
}
