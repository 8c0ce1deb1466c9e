// A link that leads nowhere opens Home.
import { Redirect } from 'expo-router';

export default function NoSuchPage() {
  return <Redirect href="/" />;
}
