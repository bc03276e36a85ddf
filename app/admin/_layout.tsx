import { GatedStack } from '@/components/auth/GatedStack';

export default function AdminLayout() {
  return <GatedStack requiredRole="editor" />;
}
