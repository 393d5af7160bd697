const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro inlines these values, but does not see a change in them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

// react-native-paper-tabs still asks for the icon set under its former name.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'react-native-vector-icons/MaterialCommunityIcons'
      ? '@react-native-vector-icons/material-design-icons'
      : name,
    platform,
  );

module.exports = config;
