export { TrustedNetworksScreen as default } from '../../src/screens/trusted-networks/trusted-networks-screen';
