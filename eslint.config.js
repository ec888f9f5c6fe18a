const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

// A layer imports only from the layers after it.
const LAYERS = ["ui", "app", "protocol", "storage", "config"];

function restrictImports(directory, forbiddenDirectories) {
  const patterns = [...forbiddenDirectories, "dev", "test"].map((forbiddenDirectory) => ({
    regex: `^(\\.\\.?/)+${forbiddenDirectory}(/|$)`,
    message: `${directory} must not import from ${forbiddenDirectory}/.`,
  }));
  return { files: [`${directory}/**`], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function restrictValueImports(directory, higherDirectories) {
  const patterns = higherDirectories.map((higherDirectory) => ({
    regex: `^(\\.\\./)+${higherDirectory}(/|$)`,
    message: `${directory} may import only types from ${higherDirectory}/.`,
    allowTypeImports: true,
  }));
  return { files: [`${directory}/**`], rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(["server/", "android/", "ios/", "coverage/", "screenshots/", "**/dist/", "**/build/", "**/.expo/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // The compiler checks these, and the rules parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  LAYERS.map((layer, index) => restrictImports(`src/${layer}`, LAYERS.slice(0, index))),
  restrictValueImports("src/ui/screens", ["navigation"]),
  restrictValueImports("src/ui/editors", ["navigation", "screens"]),
  restrictImports("src/ui/components", ["navigation", "screens", "editors", "app", "protocol", "storage"]),
  restrictImports("src/ui/theme", ["navigation", "screens", "editors", "components", "app", "protocol", "storage"]),
]);
