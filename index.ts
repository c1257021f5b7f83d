import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createNativeServices } from "core/native";
import { App } from "./src/App";

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
