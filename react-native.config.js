module.exports = {
  // The CLI's own installation requires a Gemfile. docs/release.md runs `pod install` instead.
  project: {ios: {automaticPodsInstallation: false}},
};
