import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createNativeServices } from "core/native";
import { createAppStore } from "store/create-store";
import { App } from "./src/App";

const services = createNativeServices();

// The store starts outside React, because a call push on Android runs this file with no screen.
const store = createAppStore(services);
void store.start();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, store }));
