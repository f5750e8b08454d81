/** Makes an imported stylesheet or data asset evaluate to its file path. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
