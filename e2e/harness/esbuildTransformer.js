const { transformSync } = require("esbuild");

/** Only strips types. Babel would add helpers that are undefined inside `page.evaluate`. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { sourcefile, loader: "ts", format: "cjs", sourcemap: "inline" }),
};
