module.exports = {
  dependencies: {
    // Its native code needs Expo. The app uses only its Android toast, which is plain JavaScript.
    burnt: { platforms: { android: null, ios: null } },
  },
};
