import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { phonePlatform } from './src/native/phonePlatform';

// A store and an ad slot are handed in here: see docs/phone-builds.md.
const platform = phonePlatform();

const Root = () => createElement(App, { platform });
AppRegistry.registerComponent(name, () => Root);
