export { SubscriptionScreen as default } from "../src/components/billing/SubscriptionScreen";
