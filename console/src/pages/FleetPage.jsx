import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, PageHeader, QueryState } from '../components/common';
import DriverTable from '../components/fleet/DriverTable';
import VehicleDialog from '../components/fleet/VehicleDialog';
import VehicleTable from '../components/fleet/VehicleTable';
import { createBlankVehicle } from '../components/fleet/vehicleForm';
import { useArea } from '../hooks/useArea';
import { useDrivers, useVehicles } from '../hooks/useFleet';

/** Waits for the options of the form's lists, without which saving would clear their values. */
function VehicleEditor({ vehicle, drivers, area, onClose }) {
  const { t } = useTranslation('fleet');
  const pendingQuery = [drivers, area].find((query) => !query.data);
  if (pendingQuery) {
    return (
      <Dialog title={t('vehicle.title')} onClose={onClose}>
        <QueryState query={pendingQuery} />
      </Dialog>
    );
  }
  const meetingPoints = area.data.meeting_points;
  return (
    <VehicleDialog
      vehicle={vehicle ?? createBlankVehicle(meetingPoints)}
      drivers={drivers.data}
      meetingPoints={meetingPoints}
      onClose={onClose}
    />
  );
}

export default function FleetPage() {
  const { t } = useTranslation('fleet');
  const vehicles = useVehicles();
  const drivers = useDrivers();
  const area = useArea();
  const [editor, setEditor] = useState(null);
  const addVehicle = () => setEditor({ vehicle: null });
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button icon={Plus} onClick={addVehicle}>
          {t('vehicle.add')}
        </Button>
      </PageHeader>
      <VehicleTable
        query={vehicles}
        onAdd={addVehicle}
        onEdit={(vehicle) => setEditor({ vehicle })}
      />
      <DriverTable query={drivers} />
      {editor && (
        <VehicleEditor
          vehicle={editor.vehicle}
          drivers={drivers}
          area={area}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
