export { GeoIpScreen as default } from '../../src/screens/geoip/geoip-screen';
