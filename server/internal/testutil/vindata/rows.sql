-- An invented manufacturer, with cars (WMI 1EX), trucks (1ET) and a two-make small series (1E9...123).
INSERT INTO vpic.element VALUES
    (4, 'BodyCab'), (5, 'BodyStyle'), (15, 'DriveType'), (24, 'FuelType'), (28, 'Model'),
    (37, 'Transmission'), (38, NULL), (64, 'EngineConfiguration');
INSERT INTO vpic.bodystyle VALUES (7, 'Sport Utility Vehicle [SUV]/Multipurpose Vehicle [MPV]');
INSERT INTO vpic.drivetype VALUES (3, 'AWD/All-Wheel Drive');
INSERT INTO vpic.engineconfiguration VALUES (1, 'In-Line');
INSERT INTO vpic.fueltype VALUES (4, 'Gasoline');
INSERT INTO vpic.transmission VALUES (2, 'Automatic');

INSERT INTO vpic.make VALUES (1, 'EXEMPLAR'), (2, 'Specimen');
INSERT INTO vpic.model VALUES (1, 'Ridge'), (2, 'Classic'), (3, 'Hauler');
INSERT INTO vpic.make_model VALUES (1, 1), (1, 2), (2, 3);

INSERT INTO vpic.wmi VALUES (1, '1EX', 7, NULL), (2, '1ET', 3, 2), (3, '1E9123', 2, NULL);
INSERT INTO vpic.wmi_make VALUES (1, 1), (3, 1), (3, 2);
INSERT INTO vpic.vinschema VALUES (1, false), (2, NULL), (3, true), (4, false), (5, false), (6, false);
INSERT INTO vpic.wmi_vinschema (wmiid, vinschemaid, yearfrom, yearto) VALUES
    (1, 1, 2020, NULL), (1, 2, 1990, 1995), (1, 3, 2021, NULL), (1, 4, 2022, NULL),
    (2, 5, 2020, NULL), (2, 6, 1990, 1995), (3, 1, 2020, NULL);

INSERT INTO vpic.pattern (id, vinschemaid, keys, elementid, attributeid, createdon, updatedon) VALUES
    (1, 1, 'R', 28, '1', '2020-01-01', NULL),
    (2, 1, 'R', 5, '7', '2020-01-01', NULL),
    (3, 1, 'R[A-C]', 38, 'Touring', '2020-01-01', NULL),
    (4, 1, 'RD', 38, 'Base, Sport', '2020-01-01', NULL),
    (5, 1, '**4', 15, '3', '2020-01-01', NULL),
    (6, 1, '****5', 13, '2.5', '2020-01-01', NULL),
    (7, 1, '****5', 18, 'e25', '2020-01-01', NULL),
    (8, 1, 'RE', 38, 'Created later', '2020-06-01', NULL),
    (9, 1, 'RE', 38, 'Updated last', '2020-01-01', '2020-12-01'),
    (10, 1, 'RF4', 38, 'Longer key', '2020-01-01', NULL),
    (11, 1, '*F', 38, 'Shorter key', '2020-01-01', NULL),
    (12, 2, '[RK]', 28, '2', '2020-01-01', NULL),
    (13, 3, 'RG', 38, 'Unchecked', '2021-01-01', NULL),
    (14, 4, 'RA', 38, 'Newer schema', '2019-01-01', NULL),
    (15, 5, 'H', 28, '3', '2020-01-01', NULL),
    (16, 6, 'H', 28, '3', '2020-01-01', NULL),
    (17, 6, 'H', 12, '350', '2020-01-01', NULL);

INSERT INTO vpic.enginemodel VALUES (1, 'E25');
INSERT INTO vpic.enginemodelpattern (id, enginemodelid, elementid, attributeid) VALUES
    (1, 1, 9, '4'), (2, 1, 64, '1'), (3, 1, 24, '4'), (4, 1, 13, '9.9');

INSERT INTO vpic.vehiclespecschema VALUES (1, 1, 7, NULL);
INSERT INTO vpic.vehiclespecschema_model VALUES (1, 1);
INSERT INTO vpic.vehiclespecschema_year VALUES (1, 2021);
INSERT INTO vpic.vspecschemapattern VALUES (1, 1);
INSERT INTO vpic.vehiclespecpattern (id, vspecschemapatternid, iskey, elementid, attributeid) VALUES
    (1, 1, true, 38, 'TOURING'), (2, 1, true, 15, '3'), (3, 1, false, 37, '2'), (4, 1, false, 63, '8');
