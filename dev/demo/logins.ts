export const DEMO_COMPANY_NAME = 'Kestrel Pest Control';

export const DEMO_OWNER = {
  name: 'Maya Lindqvist',
  email: 'maya@kestrel.example',
  password: 'trapward-demo',
};

export const DEMO_TECHNICIAN = {
  name: 'Tom Okafor',
  email: 'tom@kestrel.example',
  password: 'trapward-demo',
};
