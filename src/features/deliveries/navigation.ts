import { MyDeliveriesScreen } from './screens/MyDeliveriesScreen';

export const deliveryScreens = {
  MyDeliveries: { screen: MyDeliveriesScreen },
};
