const esmPackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "@iconify-icons",
  "@noble",
  "@shopify",
  "nativewind",
  "sonner-native",
  "standard-navigation",
  "uuid"
];

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/mockNativeModules.ts"],
    transform: {
      // The preset's transform, with a plugin that lets Jest load lazy screens.
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          caller: { name: "metro", bundler: "jest", platform },
          plugins: [require.resolve("@babel/plugin-transform-dynamic-import")]
        }
      ]
    },
    moduleNameMapper: {
      // The entry that Metro uses. In the CommonJS build, worklets capture all of React Native.
      "^@gorhom/bottom-sheet$": require.resolve("@gorhom/bottom-sheet/src/index.ts"),
      "^axios$": require.resolve("axios/dist/browser/axios.cjs")
    },
    transformIgnorePatterns: [
      `node_modules/(?!${esmPackages.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/"
    ]
  }))
};
