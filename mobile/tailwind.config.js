const path = require("node:path");
const colors = require("./src/shared/theme/colors.json");

module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // Tailwind's base styles colour placeholders with gray.400, overriding `placeholderTextColor` on web.
    colors: { ...colors, transparent: "transparent", gray: { 400: colors.muted } },
    fontFamily: { regular: "Inter_400Regular", strong: "Inter_600SemiBold", heavy: "Inter_800ExtraBold" },
    extend: {
      borderRadius: { tile: "14px", control: "18px", card: "24px", header: "28px" },
      minHeight: { target: "44px", control: "52px" },
      maxWidth: { form: "440px", content: "720px", wide: "1120px" }
    }
  }
};
