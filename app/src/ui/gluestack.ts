// The package's index builds every gluestack component at start, and bundles the react-aria code behind them all.
export { Badge } from "@gluestack-ui/themed/build/components/Badge";
export { Input, InputField } from "@gluestack-ui/themed/build/components/Input";
export { GluestackUIProvider } from "@gluestack-ui/themed/build/components/Provider";
export { Toast } from "@gluestack-ui/themed/build/components/Toast";
