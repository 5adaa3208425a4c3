// Google returns to an iOS app through the reverse of its client id, which the build must declare.
const iosClientId = process.env.GOOGLE_IOS_CLIENT_ID;
const googlePlugins = iosClientId
  ? [
      [
        'react-native-nitro-google-signin',
        { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

module.exports = ({ config }) => ({ ...config, plugins: [...config.plugins, ...googlePlugins] });
