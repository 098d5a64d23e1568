// The entry of debug and preview builds: the phone's adapters, a free unlock and the house banner.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/App';
import { phonePlatform } from '../../src/native/phonePlatform';
import { HouseBanner } from '../premium/HouseBanner';
import { withLocalPurchases } from '../premium/localPurchases';

const platform = { ...withLocalPurchases(phonePlatform()), AdSlot: HouseBanner };

const Root = () => createElement(App, { platform });
AppRegistry.registerComponent(name, () => Root);
