// The entry point. Record ids need random numbers before anything else loads.
import 'react-native-get-random-values';
import 'expo-router/entry';
import { startUpEarly } from '@/components/common/startUp.js';

startUpEarly();
